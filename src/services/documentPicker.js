import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {sanitizeFileName} from './fileNames';

const IOS_IMAGE_TYPES = ['public.png', 'public.jpeg'];
const ANDROID_IMAGE_TYPES = ['image/png', 'image/jpeg'];

const pickDocument = async () => {
  try {
    const [document] = await pick({
      type: Platform.OS === 'ios' ? IOS_IMAGE_TYPES : ANDROID_IMAGE_TYPES,
    });
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

/** @type {import('./types').Services['documentPicker']} */
export const documentPicker = {
  pickImage: async () => {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    // Android returns a `content://` URI whose grant is temporary.
    const name = sanitizeFileName(document.name ?? 'image');
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: name}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return {
      uri: copy.localUri,
      name,
      type: document.type ?? 'application/octet-stream',
    };
  },
};
