const StaffScreen = () => null;

export default StaffScreen;
