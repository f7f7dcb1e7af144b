import useServices from '../../hooks/useServices';
import Button from '../common/Button';
import Grid from '../common/Grid';

/** Two buttons with a haptic. `primary` and `secondary` are Button props. */
export default function TimerButtons({ primary, secondary }) {
  const { haptics } = useServices();

  function runAction({ onPress }) {
    onPress();
    haptics.playImpact();
  }

  return (
    <Grid columnCount={2}>
      <Button {...secondary} variant="secondary" onPress={() => runAction(secondary)} />
      <Button {...primary} onPress={() => runAction(primary)} />
    </Grid>
  );
}
