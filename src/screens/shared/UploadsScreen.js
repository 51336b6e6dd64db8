const UploadsScreen = () => null;

export default UploadsScreen;
