const LiveMapScreen = () => null;

export default LiveMapScreen;
