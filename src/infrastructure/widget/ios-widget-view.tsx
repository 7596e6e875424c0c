import { Circle, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent } from '@/domain/widget/widget-content';
import type { Colors } from '@/ui/theme';

export type IosWidgetColors = Pick<
  Colors,
  'surface' | 'text' | 'softText' | 'brand' | 'mutedSurface'
>;

/** Every field is absent when iOS draws the placeholder. */
type IosWidgetProps = Partial<
  WidgetContent & Readonly<{ light: IosWidgetColors; dark: IosWidgetColors }>
>;

/**
 * The directive turns this function into a string that runs inside the widget
 * extension. It can reach only its arguments and the @expo/ui names above.
 */
export function IosWidgetView(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
) {
  'widget';
  const colors = environment.colorScheme === 'dark' ? props.dark : props.light;
  if (!colors || !props.url) {
    return (
      <Text modifiers={[containerBackground('#00000000', 'widget')]}>
        Sennight
      </Text>
    );
  }
  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        containerBackground(colors.surface, 'widget'),
        widgetURL(props.url),
      ]}
    >
      <HStack spacing={5}>
        {[0, 1, 2, 3, 4, 5, 6].map((index) => (
          <Circle
            key={index}
            modifiers={[
              frame({ width: 10, height: 10 }),
              foregroundStyle(
                index < (props.elapsedDayCount ?? 0)
                  ? colors.brand
                  : colors.mutedSurface,
              ),
            ]}
          />
        ))}
        <Spacer />
      </HStack>
      <Spacer />
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.softText)]}>
        {props.caption}
      </Text>
      <Text
        modifiers={[
          font({ size: 26, weight: 'heavy' }),
          minimumScaleFactor(0.6),
          foregroundStyle(colors.text),
        ]}
      >
        {props.headline}
      </Text>
      <Text
        modifiers={[
          font({ size: 15, weight: 'bold' }),
          foregroundStyle(colors.softText),
        ]}
      >
        {props.detail}
      </Text>
      <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.softText)]}>
        {props.footer}
      </Text>
    </VStack>
  );
}
