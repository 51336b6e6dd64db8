import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useState} from 'react';
import {ScrollView} from 'react-native';

const RENDER_SCALE = 2;

/** @returns {Promise<string[]>} One image URL per page. */
const renderPages = async uri => {
  const {getDocument, GlobalWorkerOptions} = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument(uri).promise;
  const pageUrls = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: RENDER_SCALE});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({canvas, viewport}).promise;
    pageUrls.push(canvas.toDataURL('image/jpeg'));
  }
  await pdf.destroy();
  return pageUrls;
};

const PdfView = ({uri, onError, style}) => {
  const [pageUrls, setPageUrls] = useState([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      urls => isCurrent && setPageUrls(urls),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <ScrollView testID="pdf-view" style={style}>
      {pageUrls.map((url, index) => (
        <img
          key={index}
          src={url}
          alt={`PDF page ${index + 1}`}
          style={{width: '100%', marginBottom: 10}}
        />
      ))}
    </ScrollView>
  );
};

export default PdfView;
