const ShiftDetailScreen = () => null;

export default ShiftDetailScreen;
