<resources>
    <color name="page">#0E0E1C</color>
</resources>
