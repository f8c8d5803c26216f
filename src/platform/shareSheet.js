import Share from 'react-native-share';

export const shareSheet = {
  /** Returns nothing: Android reports success without knowing that the file was delivered. */
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
