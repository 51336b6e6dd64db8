const CustomerEditorScreen = () => null;

export default CustomerEditorScreen;
