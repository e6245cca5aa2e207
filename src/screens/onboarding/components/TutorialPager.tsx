import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IllustrationFrame } from './IllustrationFrame';
import {
  BackupIllustration,
  DailyIllustration,
  LevelsIllustration,
  ProgressIllustration,
} from './illustrations';
import { Button } from '../../../components/common/Button';
import { Typography } from '../../../components/common/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/metrics';
import { selectStyles } from '../../../theme/selectStyles';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { usePager } from '../hooks/usePager';

const CARDS = [
  { name: 'levels', Illustration: LevelsIllustration },
  { name: 'progress', Illustration: ProgressIllustration },
  { name: 'daily', Illustration: DailyIllustration },
  { name: 'backup', Illustration: BackupIllustration },
] as const;

interface TutorialPagerProps {
  finishLabel: string;
  onFinish: () => void;
  firstCardAction?: ReactNode;
}

export function TutorialPager({ finishLabel, onFinish, firstCardAction }: TutorialPagerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { width } = useSafeAreaFrame();
  const { scrollRef, scrollProps, pageIndex, showPage } = usePager(width);
  const isLastPage = pageIndex >= CARDS.length - 1;
  const position = t('tutorial.position', { position: pageIndex + 1, total: CARDS.length });
  useAnnouncement(position);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        {...scrollProps}
      >
        {CARDS.map(({ name, Illustration }, index) => (
          <View key={name} aria-hidden={index !== pageIndex} style={{ width, height: '100%' }}>
            <ScrollView contentContainerStyle={styles.page}>
              <IllustrationFrame>
                <Illustration />
              </IllustrationFrame>
              <View style={styles.text}>
                <Typography role="heading" variant={isCompact ? 'heading' : 'display'}>
                  {t(`tutorial.cards.${name}.title`)}
                </Typography>
                <Typography color="textSecondary">{t(`tutorial.cards.${name}.message`)}</Typography>
              </View>
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View accessible role="img" aria-label={position} style={styles.dots}>
          {CARDS.map(({ name }, index) => (
            <View
              key={name}
              style={selectStyles(styles, 'dot', { currentDot: index === pageIndex })}
            />
          ))}
        </View>
        <Button
          label={isLastPage ? finishLabel : t('tutorial.next')}
          onPress={isLastPage ? onFinish : () => showPage(pageIndex + 1)}
        />
        <View style={styles.secondaryAction}>
          {pageIndex === 0 ? (
            firstCardAction
          ) : (
            <Button
              variant="text"
              label={t('common.back')}
              onPress={() => showPage(pageIndex - 1)}
            />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flexGrow: 1, gap: spacing.screen, paddingHorizontal: spacing.screen },
  text: { gap: spacing.sm, minHeight: 128 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.screen },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.activityLow },
  currentDot: { width: 24, backgroundColor: colors.primary },
  secondaryAction: { minHeight: MIN_TOUCH_SIZE },
}));
