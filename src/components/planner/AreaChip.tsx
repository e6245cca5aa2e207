import { useAreaAppearance } from '../../hooks/useAreaAppearance';
import { Chip } from '../common/Chip';

interface AreaChipProps {
  area: string;
  isSelected: boolean;
  onPress: () => void;
}

export function AreaChip({ area, isSelected, onPress }: AreaChipProps) {
  const { label, icon, color } = useAreaAppearance(area);
  return <Chip text={label} icon={icon} tint={color} isSelected={isSelected} onPress={onPress} />;
}
