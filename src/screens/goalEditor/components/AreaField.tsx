import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlannerState } from '../../../application/PlannerContext';
import { selectAreas } from '../../../application/selectors';
import { FieldError } from '../../../components/common/FieldError';
import { InputBox } from '../../../components/common/InputBox';
import { LengthCounter } from '../../../components/common/LengthCounter';
import { Typography } from '../../../components/common/Typography';
import { AreaChip } from '../../../components/planner/AreaChip';
import { PRESET_AREAS } from '../../../domain/areas';
import { TEXT_RULES, toComparisonKey } from '../../../domain/text';
import { useTextError } from '../../../hooks/useTextError';
import { spacing } from '../../../theme/metrics';

interface AreaFieldProps {
  value: string;
  hasSubmitted: boolean;
  onChange: (area: string) => void;
}

export function AreaField({ value, hasSubmitted, onChange }: AreaFieldProps) {
  const { t } = useTranslation();
  const usedAreas = usePlannerState(selectAreas);
  const [typedArea, setTypedArea] = useState('');
  const error = useTextError(
    value,
    TEXT_RULES.area,
    hasSubmitted ? t('editor.areaEmpty') : undefined,
  );

  return (
    <View>
      <Typography variant="label">{t('editor.area')}</Typography>
      <View role="radiogroup" aria-label={t('editor.area')} style={styles.chips}>
        {[...new Set([...PRESET_AREAS, ...usedAreas])].map((area) => (
          <AreaChip
            key={area}
            area={area}
            isSelected={toComparisonKey(area) === toComparisonKey(value)}
            onPress={() => {
              setTypedArea('');
              onChange(area);
            }}
          />
        ))}
      </View>
      <InputBox
        label={t('editor.typedArea')}
        placeholder={t('editor.typedAreaPlaceholder')}
        value={typedArea}
        hasError={error !== null}
        returnKeyType="done"
        onChangeText={(text) => {
          setTypedArea(text);
          onChange(text);
        }}
      />
      <FieldError
        message={error}
        trailing={typedArea !== '' && <LengthCounter text={typedArea} rule={TEXT_RULES.area} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: spacing.xs,
  },
});
