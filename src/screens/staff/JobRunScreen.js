const JobRunScreen = () => null;

export default JobRunScreen;
