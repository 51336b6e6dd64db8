<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M58.56 39.12A8.4 8.4 0 0 1 51.45 51.45A8.4 8.4 0 0 1 39.12 58.56A8.4 8.4 0 0 1 24.88 58.56A8.4 8.4 0 0 1 12.55 51.45A8.4 8.4 0 0 1 5.44 39.12A8.4 8.4 0 0 1 5.44 24.88A8.4 8.4 0 0 1 12.55 12.55A8.4 8.4 0 0 1 24.88 5.44A8.4 8.4 0 0 1 39.12 5.44A8.4 8.4 0 0 1 51.45 12.55A8.4 8.4 0 0 1 58.56 24.88A8.4 8.4 0 0 1 58.56 39.12ZM24.09 30.91L28.94 35.76L39.85 23.97A2.25 2.25 0 0 1 43.15 27.03L30.65 40.53A2.25 2.25 0 0 1 27.41 40.59L20.91 34.09A2.25 2.25 0 0 1 24.09 30.91Z" />
</vector>
