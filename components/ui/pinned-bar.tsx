import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { maxFontScales } from '@/constants/theme';
import { MaxFontScaleContext } from '@/hooks/use-font-scale';

/** A view that does not scroll. Its text grows less than the content's, as in the system's bars. */
export function PinnedBar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={maxFontScales.pinned}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
