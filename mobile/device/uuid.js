export { randomUUID as generateUuid } from 'expo-crypto';
