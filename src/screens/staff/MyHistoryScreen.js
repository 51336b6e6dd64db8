const MyHistoryScreen = () => null;

export default MyHistoryScreen;
