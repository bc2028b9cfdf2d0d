// Usage: node scripts/runExpo.js COMMAND [ARGUMENT...]
// Runs the Expo CLI offline and without telemetry. Windows shells reject `NAME=value command`.
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
require('expo/bin/cli');
