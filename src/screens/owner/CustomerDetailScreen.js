const CustomerDetailScreen = () => null;

export default CustomerDetailScreen;
