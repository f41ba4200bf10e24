<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M32,3C18.7,3 8,13.5 8,26.5 8,43 27,58 30.2,60.4a3,3 0,0 0,3.6 0C37,58 56,43 56,26.5 56,13.5 45.3,3 32,3Z M32,12c1.4,9 5,13 14,14.5C37,28 33.4,32 32,41c-1.4,-9 -5,-13 -14,-14.5C27,25 30.6,21 32,12Z" />
</vector>
