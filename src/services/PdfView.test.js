import {render, screen} from '@testing-library/react-native';
import PdfView from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

it('opens the file at full width with certificate validation on', () => {
  const onError = jest.fn();

  render(<PdfView uri="file:///caches/report.pdf" onError={onError} />);

  expect(screen.root.props).toEqual({
    source: {uri: 'file:///caches/report.pdf'},
    fitPolicy: 0,
    trustAllCerts: false,
    onError,
  });
});
