import Pdf from 'react-native-pdf';

const FIT_WIDTH_POLICY = 0;

/** @type {import('./types').Services['PdfView']} */
const PdfView = ({uri, onError, style}) => (
  <Pdf
    source={{uri}}
    fitPolicy={FIT_WIDTH_POLICY}
    // The default skips certificate validation.
    trustAllCerts={false}
    onError={onError}
    style={style}
  />
);

export default PdfView;
