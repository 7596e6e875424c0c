import { File, Paths } from 'expo-file-system';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import type { Services } from '@/domain/ports/services';
import type { WidgetGateway } from '@/domain/ports/widget-gateway';
import { createDateFormatter } from '@/domain/time/date-formatter';
import { describeWidget } from '@/domain/widget/widget-content';
import type { WidgetPayload } from '@/domain/widget/widget-payload';
import { darkColors, lightColors } from '@/ui/theme';

import { AndroidWidgetView } from './android-widget-view';
import { WIDGET_NAME } from './widget-name';

/** The background task reads this file, so that it never opens the database. */
function getPayloadFile(): File {
  return new File(Paths.document, 'widget-payload.json');
}

async function readPayload(): Promise<WidgetPayload> {
  try {
    return JSON.parse(await getPayloadFile().text());
  } catch {
    // The file is missing before the first launch, and incomplete after an interrupted write.
    return { status: 'empty' };
  }
}

/** Call at the top level of the entry point: Android runs the task without mounting the app. */
export function createAndroidWidgetGateway({
  clock,
  locale,
}: Pick<Services, 'clock' | 'locale'>): WidgetGateway {
  const formatter = createDateFormatter(locale);

  function renderPayload(payload: WidgetPayload) {
    const content = describeWidget(payload, clock.now(), formatter);
    return {
      light: <AndroidWidgetView content={content} colors={lightColors} />,
      dark: <AndroidWidgetView content={content} colors={darkColors} />,
    };
  }

  registerWidgetTaskHandler(async ({ renderWidget }) =>
    renderWidget(renderPayload(await readPayload())),
  );

  return {
    async update(payload) {
      getPayloadFile().write(JSON.stringify(payload));
      const widget = renderPayload(payload);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => widget,
      });
    },
  };
}
