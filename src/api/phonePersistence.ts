import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Exists only in Firebase's React Native build, so only the phone entries import this file. */
export const phonePersistence = getReactNativePersistence(AsyncStorage);
