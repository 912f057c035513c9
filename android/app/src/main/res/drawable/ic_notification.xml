<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,2l3,6.6l7,0.8l-5.2,4.9l1.4,7.2L12,17.9l-6.2,3.6l1.4,-7.2L2,9.4l7,-0.8z" />
</vector>
