<resources>
    <color name="brand">#6759EF</color>
    <color name="page">#FFFFFF</color>
</resources>
