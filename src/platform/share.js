import Share from 'react-native-share';

async function openShareSheet(options) {
  await Share.open({...options, failOnCancel: false});
}

export const share = {
  shareLink: ({title, message, url}) =>
    openShareSheet({title, subject: title, message, url}),

  shareFile: ({path, mimeType, title}) =>
    openShareSheet({title, url: `file://${encodeURI(path)}`, type: mimeType}),
};
