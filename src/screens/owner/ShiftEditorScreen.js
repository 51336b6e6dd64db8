const ShiftEditorScreen = () => null;

export default ShiftEditorScreen;
