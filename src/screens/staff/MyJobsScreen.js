const MyJobsScreen = () => null;

export default MyJobsScreen;
