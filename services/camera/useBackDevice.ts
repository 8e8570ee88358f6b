import { Platform } from 'react-native';
import { type DeviceFilter, useCameraDevice } from 'react-native-vision-camera';

/** Android's default camera is already the logical one, which switches lenses itself. */
const MULTI_LENS_FILTER: DeviceFilter | undefined =
  Platform.OS === 'ios'
    ? { physicalDevices: ['ultra-wide-angle', 'wide-angle'] }
    : undefined;

/**
 * Returns the back camera and the zoom to open it at. The wide lens of a Pro iPhone
 * cannot focus under about 20 cm, and only a multi-lens device switches to the
 * ultra-wide lens at that distance.
 */
export function useBackDevice() {
  const defaultDevice = useCameraDevice('back');
  const closestMatch = useCameraDevice('back', MULTI_LENS_FILTER);
  const isMultiLens =
    MULTI_LENS_FILTER !== undefined &&
    closestMatch?.physicalDevices.some(
      ({ type }) => type === 'ultra-wide-angle',
    );
  if (!closestMatch || !isMultiLens) return { device: defaultDevice };

  // A zoom of 1 is the ultra-wide lens. The first switch factor selects the wide lens.
  return { device: closestMatch, zoom: closestMatch.zoomLensSwitchFactors[0] };
}
