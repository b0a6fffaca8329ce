import { Linking } from 'react-native';

export const openDialer = phoneNumber =>
  Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`);
