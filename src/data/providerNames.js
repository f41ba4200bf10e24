/** In the order of the Sign-in screen. */
export const PROVIDER_NAMES = {
  apple: 'Apple',
  google: 'Google',
  facebook: 'Facebook',
};
