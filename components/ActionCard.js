import { ActivityIndicator } from 'react-native';

import { colors } from '../styles/colors';
import BadgeRow from './BadgeRow';
import Card from './Card';
import Icon from './Icon';
import ProgressBar from './ProgressBar';

export default function ActionCard({ icon, label, detail, isBusy = false, progress, ...props }) {
  return (
    <Card aria-label={label} accessibilityHint={detail} aria-busy={isBusy} {...props}>
      <BadgeRow icon={icon} title={label} detail={detail}>
        {isBusy ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
        )}
      </BadgeRow>
      {progress > 0 && <ProgressBar fraction={progress} color={colors.accent} />}
    </Card>
  );
}
