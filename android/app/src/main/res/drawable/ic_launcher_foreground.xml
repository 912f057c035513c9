<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M34,44h17v11h-20v-8a3,3 0,0 1,3 -3zM57,44h17a3,3 0,0 1,3 3v8h-20zM34,58h17v19h-13a4,4 0,0 1,-4 -4zM57,58h17v15a4,4 0,0 1,-4 4h-13zM52.5,41c-11,0 -14,-3 -13,-7c1.5,-6 11,-5 13,7zM55.5,41c11,0 14,-3 13,-7c-1.5,-6 -11,-5 -13,7z" />
</vector>
