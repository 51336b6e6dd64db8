const JobEditorScreen = () => null;

export default JobEditorScreen;
