import IconButton from '@components/buttons/IconButton';
import {createStyles} from '@theme/index';

/** An `IconButton` that stays legible over any photo. `style` positions it. */
const StageButton = ({style, ...props}) => {
  const styles = useStyles();

  return (
    <IconButton color="onMedia" style={[styles.button, style]} {...props} />
  );
};

const useStyles = createStyles(({colors}) => ({
  button: {position: 'absolute', backgroundColor: colors.scrim},
}));

export default StageButton;
