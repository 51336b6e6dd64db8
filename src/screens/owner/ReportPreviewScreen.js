const ReportPreviewScreen = () => null;

export default ReportPreviewScreen;
