import { simulateSample } from '@/dev/sensor-simulation';
import { getAngleDifference, getCameraOrientation } from '@/domain/ar/orientation';
import { orientation } from '@/services/orientation';

import { emitSensorSample } from '../support/native-modules/ar-devices';

const POSES = [0, 1, 90, 200, 359].flatMap((heading) =>
  [-50, 0, 35].flatMap((pitch) => [-30, 0, 60].map((roll) => ({ heading, pitch, roll }))),
);

function measureOrientation(pose) {
  const listener = jest.fn();
  const unsubscribe = orientation.subscribe(listener);
  emitSensorSample(simulateSample(pose));
  unsubscribe();
  return getCameraOrientation(listener.mock.calls[0][0]);
}

test.each(['heading', 'pitch', 'roll'])('the %s is within 3° in every pose', (angle) => {
  const errors = POSES.map((pose) =>
    Math.abs(getAngleDifference(pose[angle], measureOrientation(pose)[angle])),
  );

  expect(Math.max(...errors)).toBeLessThan(3);
});
