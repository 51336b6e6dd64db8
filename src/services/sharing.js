import Share from 'react-native-share';

/** `subject` prefills an e-mail. Without `failOnCancel: false`, dismissing the sheet rejects. */
const openShareSheet = async options => {
  await Share.open({...options, subject: options.title, failOnCancel: false});
};

/** @type {import('./types').Sharing} */
export const sharing = {
  shareFile: ({uri, type, title}) => openShareSheet({url: uri, type, title}),
  shareText: ({message, title}) => openShareSheet({message, title}),
};
