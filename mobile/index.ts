import 'expo-router/entry';
import { allowUnattendedSync } from './session/unattendedSync';

// Here and not in a route, because no route loads when the system starts the app for a sync.
allowUnattendedSync();
