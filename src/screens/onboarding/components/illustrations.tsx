import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IllustrationCard } from './IllustrationCard';
import { CheckMark } from '../../../components/common/Checkbox';
import { Icon } from '../../../components/common/Icon';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Typography } from '../../../components/common/Typography';
import { useAreaColor } from '../../../hooks/useAreaAppearance';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

const LEVEL_EXAMPLES = [
  { level: 'large', percent: 60, ringSize: 40, indent: 0 },
  { level: 'middle', percent: 70, ringSize: 34, indent: 22 },
  { level: 'detail', percent: 80, ringSize: 28, indent: 44 },
] as const;

export function LevelsIllustration() {
  const { t } = useTranslation();
  const color = useAreaColor('Health');
  return LEVEL_EXAMPLES.map(({ level, percent, ringSize, indent }) => (
    <IllustrationCard
      key={level}
      indent={indent}
      overline={t(`levels.${level}`)}
      title={t(`tutorial.examples.${level}`)}
      leading={<ProgressRing percent={percent} size={ringSize} strokeWidth={4.5} tint={color} />}
    />
  ));
}

export function ProgressIllustration() {
  const { t } = useTranslation();
  const colors = useColors();
  const color = useAreaColor('Health');
  return (
    <>
      <View style={styles.centeredRow}>
        <ProgressRing
          percent={60}
          size={92}
          strokeWidth={9}
          tint={colors.heroAccent}
          trackColor={colors.heroTrack}
        >
          <Typography variant="heading" color="onHero" allowFontScaling={false}>
            {t('common.percent', { value: 60 })}
          </Typography>
        </ProgressRing>
      </View>
      <IllustrationCard title={t('tutorial.examples.detail')}>
        <ProgressBar percent={80} tint={color} />
      </IllustrationCard>
      <IllustrationCard title={t('tutorial.examples.otherDetail')}>
        <ProgressBar percent={40} tint={color} />
      </IllustrationCard>
    </>
  );
}

export function DailyIllustration() {
  const { t } = useTranslation();
  const texts = t('tutorial.examples.daily', { returnObjects: true });
  return (
    <>
      <Typography variant="heading" color="onHero" isCentered allowFontScaling={false}>
        {t('today.completion', { doneCount: texts.length - 1, totalCount: texts.length })}
      </Typography>
      {texts.map((text, index) => (
        <IllustrationCard
          key={text}
          title={text}
          leading={<CheckMark isChecked={index < texts.length - 1} />}
        />
      ))}
    </>
  );
}

export function BackupIllustration() {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.centeredRow}>
        <Icon name="phone-portrait-outline" size={76} color="onHero" />
        <Icon name="arrow-forward" size={32} color="heroAccent" />
        <Icon name="phone-portrait-outline" size={76} color="onHero" />
      </View>
      <IllustrationCard
        overline={t('tutorial.examples.backupLabel')}
        title={t('tutorial.examples.backupFile')}
        leading={<Icon name="document-text" size={30} />}
      />
      <IllustrationCard
        title={t('tutorial.examples.privacy')}
        leading={<Icon name="lock-closed" size={26} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centeredRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
