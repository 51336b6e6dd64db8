const LocationDisclosureScreen = () => null;

export default LocationDisclosureScreen;
