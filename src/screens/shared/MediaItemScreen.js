const MediaItemScreen = () => null;

export default MediaItemScreen;
