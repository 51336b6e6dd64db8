const StaffDetailScreen = () => null;

export default StaffDetailScreen;
