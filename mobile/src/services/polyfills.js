// Hermes has no crypto.getRandomValues, which keys, signatures and ids all need.
import 'react-native-get-random-values';
