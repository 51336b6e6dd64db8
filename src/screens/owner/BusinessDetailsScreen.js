const BusinessDetailsScreen = () => null;

export default BusinessDetailsScreen;
