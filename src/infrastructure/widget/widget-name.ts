/** Must equal the name of both widgets in app.config.ts. */
export const WIDGET_NAME = 'Countdown';
