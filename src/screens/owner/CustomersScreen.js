const CustomersScreen = () => null;

export default CustomersScreen;
