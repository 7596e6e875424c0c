import { registerPhoneApp } from './src/phone-app';

// No billing or diagnostics vendor is chosen: see docs/release.md.
registerPhoneApp({ billing: null, telemetry: null });
