import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type ChartFrameProps = {
  /** One sentence that describes the chart to screen readers. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
};

/** Reserves a chart's height, and renders the chart once its width is measured. */
export function ChartFrame({ label, height, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
