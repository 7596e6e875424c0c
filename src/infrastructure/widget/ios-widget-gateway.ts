import { createWidget } from 'expo-widgets';

import type { Services } from '@/domain/ports/services';
import type { WidgetGateway } from '@/domain/ports/widget-gateway';
import { createDateFormatter } from '@/domain/time/date-formatter';
import { buildWidgetTimeline } from '@/domain/widget/widget-timeline';
import { darkColors, lightColors, type Colors } from '@/ui/theme';

import { IosWidgetView, type IosWidgetColors } from './ios-widget-view';
import { WIDGET_NAME } from './widget-name';

function pickWidgetColors({
  surface,
  text,
  softText,
  brand,
  mutedSurface,
}: Colors): IosWidgetColors {
  return { surface, text, softText, brand, mutedSurface };
}

export function createIosWidgetGateway({
  clock,
  locale,
}: Pick<Services, 'clock' | 'locale'>): WidgetGateway {
  // Registered at launch for free users too: until then iOS shows an error in the widget.
  const widget = createWidget(WIDGET_NAME, IosWidgetView);
  const formatter = createDateFormatter(locale);
  const palettes = {
    light: pickWidgetColors(lightColors),
    dark: pickWidgetColors(darkColors),
  };
  return {
    async update(payload) {
      const timeline = buildWidgetTimeline(payload, clock.now(), formatter);
      widget.updateTimeline(
        timeline.map(({ at, content }) => ({
          date: new Date(at),
          props: { ...content, ...palettes },
        })),
      );
    },
  };
}
