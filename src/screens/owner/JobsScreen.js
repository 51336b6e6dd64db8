const JobsScreen = () => null;

export default JobsScreen;
