import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Row from '@components/layout/Row';
import {createStyles, useTheme} from '@theme/index';

/** @param {{label: string, tone: import('@theme/themes').Tone, icon?: string, style?: object}} props */
const StatusBadge = ({label, tone, icon, style}) => {
  const styles = useStyles();
  const {fill, label: color} = useTheme().tones[tone];

  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: fill}, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={{color}}>
        {label}
      </Text>
    </Row>
  );
};

const useStyles = createStyles(({radii}) => ({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
}));

export default StatusBadge;
