const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const path = require('node:path');
const TerserPlugin = require('terser-webpack-plugin');
const {DefinePlugin} = require('webpack');

const here = (...parts) => path.join(__dirname, ...parts);
const packageFolder = name =>
  path.dirname(require.resolve(`${name}/package.json`));

module.exports = (_env, {mode}) => ({
  context: __dirname,
  entry: './web/main.tsx',
  output: {
    path: here('../dist/preview'),
    filename: 'assets/[name].[contenthash].js',
    assetModuleFilename: 'assets/[name].[contenthash][ext]',
    publicPath: '/',
    clean: true,
  },
  devtool: false,
  resolve: {
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.js',
      '.json',
    ],
    alias: {
      '@': here('src'),
      'react-native$': 'react-native-web',
      // NativeWind and Paper reach for these, but the app uses neither animations nor icon fonts.
      'react-native-reanimated': false,
      'react-native-worklets': false,
      '@expo/vector-icons': false,
      '@react-native-vector-icons': false,
      'react-native-vector-icons': false,
    },
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.[jt]sx?$/,
        include: [
          here('App.tsx'),
          here('src'),
          here('web'),
          here('../core'),
          here('../engine'),
          packageFolder('react-native-css-interop'),
        ],
        loader: 'swc-loader',
        options: {
          // NativeWind has JSX in CommonJS files, which an added `import` would break.
          isModule: 'unknown',
          jsc: {
            target: 'es2022',
            parser: {syntax: 'typescript', tsx: true},
            transform: {
              react: {runtime: 'automatic', importSource: 'nativewind'},
            },
          },
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {
              postcssOptions: {
                plugins: [
                  ['tailwindcss', {config: here('tailwind.config.js')}],
                ],
              },
            },
          },
        ],
      },
      {test: /\.(png|woff2)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new DefinePlugin({
      __DEV__: mode === 'development',
      'process.env.JEST_WORKER_ID': 'undefined',
    }),
    new HtmlPlugin({template: 'web/index.html'}),
    new CopyPlugin({
      patterns: [
        {
          context: path.join(packageFolder('maplibre-gl'), 'dist'),
          from: 'maplibre-gl-{worker,shared}.mjs',
          to: 'assets',
          info: {minimized: true},
        },
      ],
    }),
  ],
  optimization: {
    minimizer: [new TerserPlugin({minify: TerserPlugin.swcMinify})],
  },
  performance: false,
  stats: 'minimal',
});
