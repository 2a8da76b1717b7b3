//! Runs the embedded ONNX models.

use std::sync::{Arc, OnceLock};

use rten::{Model, RunOptions, ThreadPool};
use rten_tensor::{Layout, Tensor};

use crate::raster::{ColorImage, Plane};

thread_local! {
    /// Each job uses one core, so that concurrent jobs do not wait for each other.
    static THREAD_POOL: Arc<ThreadPool> = Arc::new(ThreadPool::with_num_threads(1));
}

/// A model in `models/` with one image input. It is loaded on first use.
///
/// The files are part of the binary, so a model that fails to load or run is a defect of the
/// build, not of the input, and panics.
pub struct Network {
    onnx_file: &'static [u8],
    model: OnceLock<Model>,
}

/// One output tensor, in row-major order.
pub struct NetworkOutput {
    pub shape: Vec<usize>,
    pub values: Vec<f32>,
}

impl Network {
    pub const fn new(onnx_file: &'static [u8]) -> Self {
        Self {
            onnx_file,
            model: OnceLock::new(),
        }
    }

    /// Runs the model on `image` as a 1 x 3 x height x width tensor, and returns every output.
    pub fn run(&self, image: &ColorImage) -> Vec<NetworkOutput> {
        self.run_planes(&image.channels)
    }

    /// Like `run`, for any number of input channels of one size.
    pub fn run_planes(&self, planes: &[Plane]) -> Vec<NetworkOutput> {
        let model = self.model.get_or_init(|| {
            Model::load_static_slice(self.onnx_file).expect("the embedded model loads")
        });
        let values: Vec<f32> = planes
            .iter()
            .flat_map(|plane| &plane.values)
            .copied()
            .collect();
        let input = Tensor::from_data(
            &[1, planes.len(), planes[0].height, planes[0].width],
            values,
        );
        let options = RunOptions::default().with_thread_pool(Some(THREAD_POOL.with(Arc::clone)));
        let outputs = model
            .run(
                vec![(model.input_ids()[0], input.into())],
                model.output_ids(),
                Some(options),
            )
            .expect("the embedded model accepts the input shape");
        outputs
            .into_iter()
            .map(|output| {
                let tensor: Tensor<f32> =
                    output.try_into().expect("every model output has type f32");
                NetworkOutput {
                    shape: tensor.shape().to_vec(),
                    values: tensor.into_data(),
                }
            })
            .collect()
    }
}

impl NetworkOutput {
    /// Returns `channel` of a 1 x channels x height x width tensor.
    pub fn get_plane(&self, channel: usize) -> Plane {
        let (height, width) = (self.shape[2], self.shape[3]);
        Plane::from_values(
            width,
            height,
            self.values[channel * width * height..][..width * height].to_vec(),
        )
    }
}
