export const PROVIDER_NAMES = {
  google: 'Google',
  apple: 'Apple',
  facebook: 'Facebook',
};
