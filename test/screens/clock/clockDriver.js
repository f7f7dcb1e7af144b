import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openTab } from '../../support/app';

// On iOS the control is a native view, whose segments are not in the test tree.
export async function selectSegment(label) {
  const control = screen.UNSAFE_getByType(SegmentedControl);
  const selectedSegmentIndex = control.props.values.indexOf(label);
  fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } });
  await advanceTime(0);
}

/** Launches the app, opens the Clock tab's segment `label`, and returns the services. */
export async function launchOnSegment(label, services) {
  const launchedServices = await launchApp(services);
  await openTab('Clock');
  await selectSegment(label);
  return launchedServices;
}

export function getReading() {
  return screen.getByRole('timer').props['aria-label'];
}
