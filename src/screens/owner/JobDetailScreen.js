const JobDetailScreen = () => null;

export default JobDetailScreen;
